/**
 * A path that stays below the address it is joined to. No segment starts with a dot, and nothing
 * is escaped, so a server cannot decode it into something else.
 */
export const BACKEND_PATH = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*(\?[\w=&.-]*)?$/;

export const INDEX_PATH = 'catalog/index.json';
