/** On a phone the navigator's own view serves: it detaches the tabs that are out of sight. */
export const TabsView = ({ children }) => children;
