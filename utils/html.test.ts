import { html } from './html';

test('escapes interpolated text', () => {
  expect(html`<p>${`<b>"A" & 'B'`}</p>`.markup).toBe(
    '<p>&#60;b&#62;&#34;A&#34; &#38; &#39;B&#39;</p>',
  );
});

test('embeds nested markup unchanged', () => {
  const items = ['A', 'B'].map(text => html`<i>${text}</i>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><i>A</i><i>B</i></p>');
});

test('renders nothing for false', () => {
  expect(html`<p>${false}</p>`.markup).toBe('<p></p>');
});
