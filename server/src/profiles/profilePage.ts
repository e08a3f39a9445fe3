import { formatProfileLink, html, type Html, type PublicProfile } from '@dosseh/domain';

const STYLES = html`<style>
  :root {
    color-scheme: light dark;
    --background: #f8fafc;
    --surface: #fff;
    --text: #0f172a;
    --tint: #e6f1f5;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0f0f1a;
      --surface: #1e1e2e;
      --text: #e2e8f0;
      --tint: #17384a;
    }
  }
  body {
    margin: 0;
    background: var(--background);
    color: var(--text);
    font:
      1rem/1.7 'Noto Sans Arabic',
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    padding: 40px 20px 28px;
    border-radius: 0 0 28px 28px;
    background: linear-gradient(to bottom left, #0b4d64, #002873);
    color: #fff;
    text-align: center;
  }
  img {
    width: 112px;
    height: 112px;
    border-radius: 50%;
    object-fit: cover;
  }
  h1,
  h2,
  p,
  ul {
    margin: 0;
  }
  h2 {
    margin-bottom: 8px;
    font-size: 1rem;
  }
  main {
    display: grid;
    gap: 12px;
    max-width: 560px;
    margin: auto;
    padding: 16px;
  }
  section {
    padding: 16px;
    border-radius: 20px;
    background: var(--surface);
    box-shadow: 0 1px 3px #0f172a1a;
  }
  section p {
    white-space: pre-line;
  }
  ul {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    padding: 0;
    list-style: none;
  }
  li {
    padding: 2px 12px;
    border-radius: 20px;
    background: var(--tint);
  }
  a {
    padding: 12px;
    border-radius: 14px;
    background: #f59e0b;
    color: #0f172a;
    font-weight: 700;
    text-decoration: none;
  }
  a,
  main > p {
    text-align: center;
  }
</style>`;

function renderPage(title: string, photoUrl: string | null, content: Html): string {
  return html`<!doctype html>
    <html lang="ar" dir="rtl">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} | دوسيه</title>
        ${STYLES}
      </head>
      <body>
        <header>
          ${photoUrl !== null && html`<img src="${photoUrl}" alt="" />`}
          <h1>${title}</h1>
        </header>
        <main>${content}</main>
      </body>
    </html>`.markup;
}

function renderList(title: string, items: readonly string[]): Html | false {
  return (
    items.length > 0 &&
    html`<section>
      <h2>${title}</h2>
      <ul>
        ${items.map((item) => html`<li>${item}</li>`)}
      </ul>
    </section>`
  );
}

export function renderProfilePage({
  uid,
  displayName,
  bio,
  specialties,
  courts,
  photoUrl,
}: PublicProfile): string {
  return renderPage(
    displayName,
    photoUrl,
    html`${
        bio !== '' &&
        html`<section>
          <h2>نبذة</h2>
          <p>${bio}</p>
        </section>`
      }
      ${renderList('التخصصات', specialties)} ${renderList('المحاكم', courts)}
      <a href="${formatProfileLink(uid)}">فتح في تطبيق دوسيه</a>
      <p>التواصل مع المحامي من داخل التطبيق.</p>`,
  );
}

export function renderMissingProfilePage(): string {
  return renderPage('هذه الصفحة غير متاحة', null, html`<p>ربما أوقفها صاحبها، أو الرابط غير صحيح.</p>`);
}
