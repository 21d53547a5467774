export async function ssoRoutes() {}
