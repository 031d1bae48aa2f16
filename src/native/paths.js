import RNFS from 'react-native-fs';

const PARENT_DIRECTORY_BY_ROOT = {
  data: RNFS.DocumentDirectoryPath,
  cache: RNFS.CachesDirectoryPath,
};

// Android's libraries parse a path as a URI, where these characters are syntax.
const URI_DELIMITER_PATTERN = /[#%:?]/;

function isValidSegment(segment) {
  return (
    /^[ -~]+$/.test(segment) &&
    !URI_DELIMITER_PATTERN.test(segment) &&
    !['.', '..'].includes(segment)
  );
}

/** Returns `data` or `cache`, or throws if `path` is not a platform path. */
export function getRootName(path) {
  const [rootName, ...segments] = path.split('/');
  const isKnownRoot = Object.keys(PARENT_DIRECTORY_BY_ROOT).includes(rootName);
  if (!isKnownRoot || !segments.every(isValidSegment)) {
    throw new Error(
      `path must be under data or cache, in ASCII without # % : ?, received "${path}"`,
    );
  }
  return rootName;
}

export function resolvePath(path) {
  return `${PARENT_DIRECTORY_BY_ROOT[getRootName(path)]}/${path}`;
}

export function resolveFileUri(path) {
  return `file://${encodeURI(resolvePath(path))}`;
}
