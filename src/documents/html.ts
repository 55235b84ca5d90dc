/** A stored image. The print step reads it and replaces it with a data URI. */
export interface ImageReference {
  path: string;
  kind: 'photo' | 'logo' | 'signature';
  label: string;
}

/** Markup that is safe to print. Only `html`, `embedImage` and constants in code create it. */
export class Html {
  constructor(readonly segments: readonly (string | ImageReference)[]) {}
}

/** `null`, `undefined` and `false` render nothing, so a condition can be written inline. */
export type HtmlContent = Html | string | number | null | undefined | false | HtmlContent[];

function escapeText(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function toSegments(content: HtmlContent): Html['segments'] {
  if (content instanceof Html) return content.segments;
  if (Array.isArray(content)) return content.flatMap(toSegments);
  if (content === null || content === undefined || content === false) return [];
  return [escapeText(String(content))];
}

/** A template tag that escapes every interpolated string. Attributes must be double-quoted. */
export function html(markup: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return new Html(markup.flatMap((text, index) => [text, ...toSegments(values[index])]));
}

export function embedImage(image: ImageReference): Html {
  return new Html([image]);
}

export function listImages({ segments }: Html): ImageReference[] {
  return segments.filter((segment) => typeof segment !== 'string');
}

/** An image whose path is not in `dataUris` prints as `missingImageText`. */
export function serializeHtml(
  { segments }: Html,
  dataUris: ReadonlyMap<string, string>,
  missingImageText: string,
): string {
  return segments
    .map((segment) => {
      if (typeof segment === 'string') return segment;
      const dataUri = dataUris.get(segment.path);
      if (!dataUri) return `<span class="missing-image">${escapeText(missingImageText)}</span>`;
      return `<img class="${segment.kind}" alt="${escapeText(segment.label)}" src="${dataUri}">`;
    })
    .join('');
}
