/** A phone detaches the tabs that are out of sight by itself. */
export const TabScene = ({ children }) => children;
