import { buildSnippet } from './manualSnippet';
import { parseQueryTerms } from './manualTokens';

const FILLER = 'Lorem ipsum dolor sit amet. '.repeat(20);

function renderSnippet(text, query) {
  return buildSnippet(text, parseQueryTerms(query))
    .map((part) => (part.isMatch ? `[${part.text}]` : part.text))
    .join('');
}

test.each([
  ['r404a', 'Charge with R-404A only.', 'Charge with [R-404A] only.'],
  ['E 04', 'Fault E04: every fan stops', 'Fault [E04]: every fan stops'],
  ['r40', 'Use R 404 A or R-32', 'Use [R 404] A or R-32'],
  ['uberhitzung', 'Die Sauggasüberhitzung\nmessen', 'Die [Sauggasüberhitzung] messen'],
  ['fan stop', 'Stop the fan', '[Stop] the [fan]'],
  ['E1', 'E10 door, E1 probe', 'E10 door, [E1] probe'],
  ['fan', 'Fan . . . . . . . . 12', '[Fan] … 12'],
])('%s is highlighted as the page writes it', (query, text, expected) => {
  expect(renderSnippet(text, query)).toBe(expected);
});

test('a long page is cut at word boundaries around the match', () => {
  const snippet = renderSnippet(`${FILLER}Crankcase heater. ${FILLER}`, 'heater');
  expect(snippet).toMatch(
    /^…(Lorem|ipsum|dolor|sit|amet)\b.*\[heater\].*\b(Lorem|ipsum|dolor|sit|amet)…$/,
  );
  expect(snippet.length).toBeLessThan(160);
});

test('the passage with the most terms is shown', () => {
  const text = `Pressure gauge. ${FILLER}Pressure switch. ${FILLER}`;
  expect(renderSnippet(text, 'switch pressure')).toContain('[Pressure] [switch]');
});

test('a page without word breaks still gives a short snippet', () => {
  expect(renderSnippet(`fan ${'x'.repeat(5000)}`, 'fan').length).toBeLessThan(300);
});
