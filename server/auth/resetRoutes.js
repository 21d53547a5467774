export async function resetRoutes() {}
