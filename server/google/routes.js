export async function googleRoutes() {}
