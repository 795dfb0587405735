/** Reads each text once. A file repeats its dates, types and account names on thousands of rows. */
export function memoized<Result>(read: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) results.set(text, (result = read(text)));
    return result;
  };
}
