// A hidden tab keeps its socket, and a browser runs nothing for a closed one.
export const defineBackgroundFetch = () => {};
export const startBackgroundFetch = () => {};
