export async function mediaRoutes() {}
