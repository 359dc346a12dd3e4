/** Returns a function that runs asynchronous tasks one after another, and resolves to each task's result. */
export const createTaskQueue = () => {
    let lastTask = Promise.resolve();
    return task => {
        const result = lastTask.then(task);
        lastTask = result.catch(() => {});
        return result;
    };
};
