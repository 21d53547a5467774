export async function runRoutes() {}
