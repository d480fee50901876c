/** A native module that does what `known` says, and nothing when asked for anything else. */
export function standIn(known = {}, otherwise = () => () => undefined) {
  const module = { getConstants: () => ({}), ...known };
  return new Proxy(module, {
    get: (own, name) =>
      name in own || typeof name === 'symbol' || name === 'then' ? own[name] : otherwise(name),
  });
}
