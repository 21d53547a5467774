export async function postbackRoutes() {}
