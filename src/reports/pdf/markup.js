const ENTITY_BY_CHARACTER = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

class Markup {
  constructor(html) {
    this.html = html;
  }
}

/**
 * A template tag that escapes every value except the result of another `markup`
 * template. As in JSX, arrays are concatenated, and null, undefined and false
 * render nothing. It isn't named `html`, because Prettier would then add
 * whitespace inside elements that preserve it.
 */
export function markup(strings, ...values) {
  return new Markup(
    strings.reduce(
      (html, string, index) => html + renderValue(values[index - 1]) + string,
    ),
  );
}

function renderValue(value) {
  if (value instanceof Markup) {
    return value.html;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return String(value).replace(
    /[&<>"']/g,
    character => ENTITY_BY_CHARACTER[character],
  );
}
