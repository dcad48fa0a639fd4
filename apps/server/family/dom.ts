export const part = <Part extends HTMLElement>(id: string) => document.getElementById(id) as Part;

type Child = Node | string | false | null | undefined;

/** Everything that people wrote enters the page here, as text. */
export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Record<string, string>,
  ...children: Child[]
): HTMLElementTagNameMap[Tag] {
  const made = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) made.setAttribute(name, value);
  made.append(...children.flatMap((child) => child || []));
  return made;
}

/** Keeps a name in another script from reordering its line. */
export const isolated = (text: string) => `\u2068${text}\u2069`;
