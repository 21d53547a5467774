export async function organisationRoutes() {}
