//! Tables and views of the community map, leaderboard, moderation and notifications.

pub mod active_block;
pub mod block;
pub mod device;
pub mod hidden_route;
pub mod leaderboard_row;
pub mod named_walker;
pub mod notification;
pub mod notification_receipt;
pub mod pending_notification;
pub mod privacy_zone;
pub mod report;
pub mod route;
pub mod route_shape;
pub mod route_town;
pub mod score_count;
pub mod town;
pub mod town_coverage;
pub mod walk_bounds;
pub mod walk_endpoint;
pub mod zone_backfill;
