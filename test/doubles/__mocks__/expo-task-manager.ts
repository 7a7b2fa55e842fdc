const tasks = new Map<string, (body: object) => Promise<unknown>>();

export const defineTask = (name, run) => void tasks.set(name, run);

export const isTaskDefined = (name) => tasks.has(name);

/** As the system would, with no screen. */
export const runTask = (name, data = {}) => tasks.get(name)({ data, error: null });
