export async function exportRoutes() {}
