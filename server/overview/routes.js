export async function overviewRoutes() {}
