import { html, trustMarkup } from './html';

test('text is escaped in content and in attributes', () => {
  const text = '"><b>&';
  expect(html`<p title="${text}">${text}</p>`.source).toBe(
    '<p title="&quot;&gt;&lt;b&gt;&amp;">&quot;&gt;&lt;b&gt;&amp;</p>',
  );
});

test('markup is not escaped a second time', () => {
  expect(html`<p>${[html`<b>${'&'}</b>`, trustMarkup('<br>')]}</p>`.source).toBe(
    '<p><b>&amp;</b><br></p>',
  );
});

test('absent values render as nothing, and zero as itself', () => {
  expect(html`${[false, null, undefined, 0]}`.source).toBe('0');
});
