/** HTML that is safe to place as it is. */
export class Markup {
  constructor(readonly source: string) {}
}

type Filling = Markup | string | number | false | null | undefined | Filling[];

function sourceOf(filling: Filling): string {
  if (Array.isArray(filling)) return filling.map(sourceOf).join('');
  if (filling instanceof Markup) return filling.source;
  return filling || filling === 0 ? String(filling).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`) : '';
}

/** Whatever is filled in stays text, unless this same tag made it. */
export const html = (parts: TemplateStringsArray, ...fillings: Filling[]): Markup =>
  new Markup(parts.map((part, index) => part + sourceOf(fillings[index])).join(''));
