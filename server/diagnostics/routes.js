export async function diagnosticRoutes() {}
