export async function developerRoutes() {}
