export type Child = Node | string | false | undefined;
type Tag = keyof HTMLElementTagNameMap;

export function present(children: readonly Child[]): (Node | string)[] {
  return children.filter((child) => child !== false && child !== undefined);
}

/** An element. Strings become text and never markup. */
export function el<Name extends Tag>(
  tag: Name,
  properties: Partial<HTMLElementTagNameMap[Name]>,
  ...children: Child[]
): HTMLElementTagNameMap[Name] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...present(children));
  return element;
}

export const card = (...children: Child[]): HTMLElement => el('section', { className: 'card' }, ...children);
export const title = (text: string): HTMLElement => el('h1', { tabIndex: -1 }, text);
export const muted = (text: string): HTMLElement => el('p', { className: 'muted' }, text);
export const caption = (text: string): HTMLElement => el('small', {}, text);

export function tile(icon: 'document' | 'flask' | 'check' | 'clock'): HTMLElement {
  return el('span', { className: `tile ${icon}`, ariaHidden: 'true' });
}

export function button(kind: 'primary' | 'quiet', label: string, onclick: () => void): HTMLElement {
  return el('button', { type: 'button', className: kind, onclick }, label);
}

/** A name over a muted line. */
export function lines(name: string, detail: string): HTMLElement {
  return el('span', { className: 'lines' }, el('span', {}, name), ' ', caption(detail));
}

export function rowButton(id: string, onclick: () => void, ...children: Child[]): HTMLElement {
  const chevron = el('span', { className: 'chevron', ariaHidden: 'true' });
  return el('button', { id, type: 'button', className: 'row', onclick }, ...children, chevron);
}

export function figure(label: Child, value: string, tone = ''): HTMLElement {
  return el('li', {}, el('span', {}, label), ' ', el('b', { className: tone }, value));
}

export function field(label: string, control: HTMLElement): HTMLElement {
  return el('div', { className: 'field' }, el('label', { htmlFor: control.id }, label), control);
}

export function select<Value extends string>(
  id: string,
  options: readonly (readonly [value: Value, label: string])[],
  chosen: Value,
  onChange: (value: Value) => void,
): HTMLElement {
  const items = options.map(([value, label]) => el('option', { value, selected: value === chosen }, label));
  const control = el('select', { id, onchange: () => onChange(control.value as Value) }, ...items);
  return control;
}
