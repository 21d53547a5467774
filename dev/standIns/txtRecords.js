import { escapeHtml, page, servePages } from './pages.js';

const FORM = `<form><label>Domain <input name="domain" required></label>
  <label>TXT record <input name="text" size="60" required></label> <button>Add</button></form>`;

/** Stands in for DNS, with a page on which to add a TXT record. */
export async function startTxtRecords() {
  const records = new Map();

  function add(domain, text) {
    records.set(domain, [...(records.get(domain) ?? []), [text]]);
  }

  function addAndList({ domain, text }) {
    if (domain && text) add(domain, text);
    const lines = [...records].map(([name, texts]) => `<p>${escapeHtml(`${name}: ${texts}`)}`);
    return page('Stand-in DNS', [FORM, ...lines]);
  }

  return {
    ...(await servePages({ '/': addAndList })),
    add,
    clear: (domain) => records.delete(domain),
    resolveTxt: async (domain) => records.get(domain) ?? [],
  };
}
