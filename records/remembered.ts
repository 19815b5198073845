/** Works something out once for each object. A stored record or list keeps its identity until it changes. */
export function remembered<Source extends object, Value>(derive: (source: Source) => Value): (source: Source) => Value {
    const known = new WeakMap<Source, Value>();
    return (source) => {
        let value = known.get(source);
        if (value === undefined) known.set(source, (value = derive(source)));
        return value;
    };
}
