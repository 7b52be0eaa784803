import { createContext, useContext } from 'react';

/** What an entry point hands in. docs/architecture.md lists the services. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
