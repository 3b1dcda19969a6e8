mod leaderboard;
mod live;
mod live_connection;
mod map;
mod moderation;

use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::entities::community::leaderboard_row::LeaderboardPeriod;
use crate::schemas::community::{LiveClientMessage, LiveMessage};
use crate::state::AppState;

/// Schemas that no request or response body references.
#[derive(OpenApi)]
#[openapi(components(schemas(LeaderboardPeriod, LiveMessage, LiveClientMessage)))]
struct CommunitySchemas;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(CommunitySchemas::openapi())
        .routes(routes!(map::get_community_routes))
        .routes(routes!(map::get_public_route))
        .routes(routes!(map::get_trimmed_route))
        .routes(routes!(map::get_town_coverage))
        .routes(routes!(leaderboard::get_leaderboard))
        .routes(routes!(moderation::create_report))
        .routes(routes!(moderation::list_blocked_walkers))
        .routes(routes!(
            moderation::block_walker,
            moderation::unblock_walker
        ))
        .routes(routes!(moderation::hide_route))
        .routes(routes!(live::register_device))
        .routes(routes!(live::open_live_updates))
}
