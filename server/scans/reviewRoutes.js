export async function scanReviewRoutes() {}
