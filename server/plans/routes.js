export async function planRoutes() {}
