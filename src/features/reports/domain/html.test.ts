import { html } from './html';

describe('html', () => {
  it('escapes an interpolated string', () => {
    expect(html`<p>${'<b>"A" & \'B\''}</p>`.markup).toBe(
      '<p>&#60;b&#62;&#34;A&#34; &#38; &#39;B&#39;</p>',
    );
  });

  it('keeps nested markup, and escapes its text once', () => {
    expect(html`<p>${[html`<b>${'&'}</b>`, '&']}</p>`.markup).toBe('<p><b>&#38;</b>&#38;</p>');
  });

  it('renders nothing for false and undefined', () => {
    expect(html`<p>${false}${undefined}</p>`.markup).toBe('<p></p>');
  });
});
