/** Neutral clay, the materials under studio lights, or their exact colours. */
export type Look = 'clay' | 'lit' | 'unlit';
