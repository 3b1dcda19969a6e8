use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::{marker, segment, walk};

/// The part of a walk between two pauses.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct WalkSegment {
    pub started_at: DateTime<Utc>,
    pub ended_at: DateTime<Utc>,
    /// Google's encoding at precision 6. No distance is counted between two polylines.
    pub polylines: Vec<String>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct PrayerMarker {
    pub id: Uuid,
    pub lat: f64,
    pub lng: f64,
    pub created_at: DateTime<Utc>,
    /// At most 200 code points.
    #[schema(required)]
    pub text: Option<String>,
    pub answered: bool,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct WalkUpload {
    /// The IANA time zone at the start. Immutable after the first upload.
    #[schema(value_type = String, example = "Europe/Dublin")]
    pub time_zone: Tz,
    /// At most 80 code points. Absent means null.
    pub focus: Option<String>,
    /// At most 500 code points. Absent means null.
    pub note: Option<String>,
    /// Absent means unchanged, or false on the first upload. False applies even with a 409.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub shared: Option<bool>,
    /// At most 200. Absent means unchanged.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub markers: Option<Vec<PrayerMarker>>,
    /// The time of the last edit. Clamped to the server's clock.
    pub updated_at: DateTime<Utc>,
    /// Immutable after the first upload.
    pub segments: Vec<WalkSegment>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Walk {
    pub id: Uuid,
    pub local_id: Uuid,
    pub time_zone: String,
    /// The date of `started_at` in `time_zone`.
    pub local_date: NaiveDate,
    /// The time of `started_at` in `time_zone`, as HH:mm.
    pub local_time: String,
    pub started_at: DateTime<Utc>,
    pub ended_at: DateTime<Utc>,
    pub moving_seconds: i32,
    pub distance_m: i32,
    #[schema(required)]
    pub focus: Option<String>,
    #[schema(required)]
    pub note: Option<String>,
    pub shared: bool,
    pub points: i32,
    pub qualifying: bool,
    pub has_daily_bonus: bool,
    /// The towns that no public route covered until this walk was shared.
    pub newly_covered_towns: Vec<String>,
    pub updated_at: DateTime<Utc>,
    pub segments: Vec<WalkSegment>,
    pub markers: Vec<PrayerMarker>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct WalkChanges {
    /// Walks that were uploaded, edited or rescored after the cursor.
    pub walks: Vec<Walk>,
    pub deleted_local_ids: Vec<Uuid>,
    /// The cursor for the next request, also when `has_more` is false.
    pub next_cursor: String,
    pub has_more: bool,
    /// The number of changes after this page.
    pub remaining_count: i32,
}

impl Walk {
    pub fn new(
        walk: walk::Model,
        segments: Vec<segment::Model>,
        markers: Vec<marker::Model>,
    ) -> anyhow::Result<Self> {
        let time_zone: Tz = walk.time_zone.parse()?;
        let local_start = walk.started_at.with_timezone(&time_zone);
        Ok(Self {
            id: walk.id,
            local_id: walk.local_id,
            time_zone: walk.time_zone,
            local_date: walk.local_date,
            local_time: local_start.format("%H:%M").to_string(),
            started_at: walk.started_at,
            ended_at: walk.ended_at,
            moving_seconds: walk.moving_seconds,
            distance_m: walk.distance_m,
            focus: walk.focus,
            note: walk.note,
            shared: walk.shared,
            points: walk.points,
            qualifying: walk.qualifying,
            has_daily_bonus: walk.has_daily_bonus,
            newly_covered_towns: walk.newly_covered_towns,
            updated_at: walk.updated_at,
            segments: segments.into_iter().map(WalkSegment::from).collect(),
            markers: markers.into_iter().map(PrayerMarker::from).collect(),
        })
    }
}

impl From<segment::Model> for WalkSegment {
    fn from(segment: segment::Model) -> Self {
        Self {
            started_at: segment.started_at,
            ended_at: segment.ended_at,
            polylines: segment.polylines,
        }
    }
}

impl From<marker::Model> for PrayerMarker {
    fn from(marker: marker::Model) -> Self {
        Self {
            id: marker.id,
            lat: marker.lat,
            lng: marker.lng,
            created_at: marker.created_at,
            text: marker.text,
            answered: marker.answered,
        }
    }
}
