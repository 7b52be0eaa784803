/** An error that the app can explain: strings/problems words it from its facts. */
export const fault = (code, facts = {}) => Object.assign(new Error(code), { fault: code, facts });
