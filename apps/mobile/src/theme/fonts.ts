/** The web page declares its fonts itself, so that they load beside the script. */
export function useFontsReady(): boolean {
  return true;
}
