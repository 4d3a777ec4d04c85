export const SimulatorFrame = ({ children }) => children;
