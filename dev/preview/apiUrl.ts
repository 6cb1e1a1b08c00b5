/** Browser tests store the address of their own API under this key. */
export const apiUrl = localStorage.getItem("pjata.apiUrl") ?? `http://${location.hostname}:8000`;
