//! Everything here can reach another account, so it holds no user id, walk id or time of day.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::community::device::DevicePlatform;
use crate::entities::community::report::ReportReason;

#[derive(Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct CommunityRoutes {
    /// The newest routes in the viewport: at most 300, in a response of at most 150 KB.
    pub routes: Vec<CommunityRoute>,
    /// The number of routes in the viewport, including those that did not fit.
    pub route_count: i32,
    pub covered_area_m2: f64,
    /// At most 150 cells. Empty when every route fits.
    pub coverage_cells: Vec<CoverageCell>,
}

#[derive(Debug, PartialEq, Serialize, Deserialize, ToSchema, sea_orm::FromQueryResult)]
pub struct CommunityRoute {
    pub route_id: Uuid,
    /// Null unless the walker is Public with name.
    #[schema(required)]
    pub display_name: Option<String>,
    /// An opaque id for reporting and blocking. Null unless the walker is Public with name.
    #[schema(required)]
    pub walker_handle: Option<Uuid>,
    pub is_current_user: bool,
    pub polylines: Vec<String>,
}

#[derive(Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct CoverageCell {
    /// A closed ring, encoded as a polyline.
    pub outline: String,
    /// Covered area relative to the most covered cell of the response, on a square-root scale.
    #[schema(minimum = 0, maximum = 1)]
    pub intensity: f32,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PublicRouteStatus {
    Visible,
    NotShared,
    Private,
    NoRoute,
    FullyTrimmed,
    Expired,
    Moderated,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct PublicRoute {
    pub status: PublicRouteStatus,
    /// Empty unless `status` is `visible`.
    pub polylines: Vec<String>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct TrimmedRoute {
    /// Empty when the walk has no route, or none outside its privacy zones.
    pub polylines: Vec<String>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct Leaderboard {
    /// The top 100, without the walkers that the caller blocked.
    pub rows: Vec<LeaderboardRow>,
    /// Null when the caller has no walk in the period.
    #[schema(required)]
    pub current_user_row: Option<LeaderboardRow>,
    /// The sum of every walker's whole kilometres.
    pub total_distance_km: i32,
    pub walker_count: i32,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct LeaderboardRow {
    /// Equal points share a rank.
    pub rank: i32,
    /// Null unless the walker is Public with name.
    #[schema(required)]
    pub display_name: Option<String>,
    #[schema(required)]
    pub walker_handle: Option<Uuid>,
    pub points: i32,
    /// Rounded down to whole kilometres, except in the caller's row.
    pub distance_m: i32,
    pub walks: i32,
    pub is_current_user: bool,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct TownCoverage {
    /// Ordered by county, then by name.
    pub towns: Vec<Town>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct Town {
    pub id: i32,
    pub name: String,
    pub county: String,
    pub lat: f64,
    pub lng: f64,
    /// A route within this distance of the position covers the town. It is larger for a city.
    pub radius_m: i32,
    pub covered: bool,
}

/// Names a route or a walker. With both, the report is about the route.
#[derive(Deserialize, ToSchema)]
pub struct ReportRequest {
    pub route_id: Option<Uuid>,
    pub walker_handle: Option<Uuid>,
    pub reason: ReportReason,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct BlockedWalkers {
    pub walkers: Vec<BlockedWalker>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct BlockedWalker {
    pub walker_handle: Uuid,
    pub display_name: String,
}

#[derive(Deserialize, ToSchema)]
pub struct DeviceRegistration {
    /// 1 to 512 printable ASCII characters.
    pub token: String,
    pub platform: DevicePlatform,
    pub community_enabled: bool,
}

#[derive(Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum CommunityNotification {
    WeeklyResult {
        points: i32,
        rank: i32,
        distance_m: i32,
        walks: i32,
    },
    CountyCompleted {
        county: String,
    },
    TownMilestone {
        town_count: i32,
        town: String,
    },
}

/// A community response that a client can fetch again.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LiveTopic {
    Map,
    Leaderboard,
    Towns,
}

/// A WebSocket message from the server.
#[derive(Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveMessage {
    /// Community data changed. At most one is sent every 3 seconds.
    Refresh {
        topics: Vec<LiveTopic>,
    },
    /// The user's own walks or profile changed, through this session or another.
    AccountChanged,
    /// These groups of the user changed, or the user joined or is no longer in them.
    GroupsChanged {
        group_ids: Vec<Uuid>,
    },
    Heartbeat,
    Notification {
        id: Uuid,
        notification: CommunityNotification,
    },
}

/// A WebSocket message from the app.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveClientMessage {
    Heartbeat,
    Acknowledge { id: Uuid },
}

/// Converts a stored total to the API's integer type, saturating at its maximum.
pub fn clamp_to_i32(value: i64) -> i32 {
    value.try_into().unwrap_or(i32::MAX)
}
