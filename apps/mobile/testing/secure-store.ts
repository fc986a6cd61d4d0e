export const secrets = new Map<string, string>();

export const getItemAsync = async (name: string) => secrets.get(name) ?? null;
export const setItemAsync = async (name: string, value: string) => void secrets.set(name, value);
export const deleteItemAsync = async (name: string) => void secrets.delete(name);
