export function getUrlParameter(name) {
  return new URLSearchParams(window.location.search).get(name);
}

export function deleteUrlParameter(name) {
  const url = new URL(window.location.href);
  url.searchParams.delete(name);
  window.history.replaceState(null, '', url);
}
