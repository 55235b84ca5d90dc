import { embedImage, html, listImages, serializeHtml } from './html';

const serialize = (content, dataUris = []) => serializeHtml(content, new Map(dataUris), 'Missing');
const photo = { path: 'files/a.jpg', kind: 'photo', label: '"Before"' };

test('escapes interpolated text', () => {
  expect(serialize(html`${'<b class="x">&'}`)).toBe('&#60;b class=&#34;x&#34;&#62;&#38;');
});

test('keeps nested markup and flattens lists', () => {
  expect(serialize(html`${[html`<i>${'a'}</i>`, ['<', 1]]}`)).toBe('<i>a</i>&#60;1');
});

test('renders zero, and nothing for null, undefined and false', () => {
  expect(serialize(html`${null}${undefined}${false}${0}`)).toBe('0');
});

test('lists the images of nested markup', () => {
  expect(listImages(html`<p>${[html`${embedImage(photo)}`]}</p>`)).toEqual([photo]);
});

test('replaces an image with its data URI and an escaped label', () => {
  expect(serialize(embedImage(photo), [[photo.path, 'data:x']])).toBe(
    '<img class="photo" alt="&#34;Before&#34;" src="data:x">',
  );
});

test('prints a note in place of an image without data', () => {
  expect(serialize(embedImage(photo))).toContain('>Missing<');
});
