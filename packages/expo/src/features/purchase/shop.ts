import type { Shop } from './billing';

/**
 * This build's store, or null when it has none. Metro drops the branch that is not taken before it follows
 * `require`, which keeps the stand-in out of a release; an `import` would bring it in.
 */
export const shop: Shop | null =
  process.env.EXPO_PUBLIC_BILLING === 'stand-in'
    ? (require('./stand-in/shop') as { standInShop: Shop }).standInShop
    : null;
