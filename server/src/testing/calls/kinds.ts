// What someone other than Ana gets from a call.

/** Anyone may call it, signed in or not. */
export const open = (body?) => ({ kind: 'open', input: { body } });

/** It works, on the caller's own data only. */
export const own = (input = {}) => ({ kind: 'own', input });

/** It is aimed at a thing of Ana's, which for the caller does not exist. */
export const hidden = (of, rest = {}, params = {}) => ({
  kind: 'hidden',
  input: { params: { id: of.id, ...params }, ...rest },
});

/** Ana is a host, and the caller an ordinary member. */
export const forHosts = (input = {}) => ({ kind: 'forHosts', input });

/** It is about the caller's own data, and needs a code or a setting that they lack. */
export const refused = (input = {}) => ({ kind: 'refused', input });

/** It claims Ana's number, with a guess for her code. */
export const unproved = body => ({ kind: 'unproved', input: { body } });
