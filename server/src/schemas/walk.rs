use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::deserialize_present;
use crate::entities::field_times::FieldTimes;
use crate::entities::prayer_answer::PrayerAnswer;
use crate::entities::walk::WalkSource;
use crate::entities::{marker, segment, walk};

/// The part of a walk between two pauses.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct WalkSegment {
    pub started_at: DateTime<Utc>,
    pub ended_at: DateTime<Utc>,
    /// Google's encoding at precision 6. No distance is counted between two polylines.
    pub polylines: Vec<String>,
    /// For each polyline, each point's whole seconds since the segment's `started_at`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub time_offsets_s: Option<Vec<Vec<i32>>>,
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
    /// Requires `answered`. Absent in an upload means unchanged.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub answer: Option<PrayerAnswer>,
}

#[derive(Clone, Debug, Default, Serialize, Deserialize, ToSchema)]
pub struct WalkUpload {
    /// The whole track. Required on the first upload, and immutable after it.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub segments: Option<Vec<WalkSegment>>,
    /// The IANA time zone at the start. Required with `segments`, and immutable.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(value_type = Option<String>, nullable = false, example = "Europe/Dublin")]
    pub time_zone: Option<Tz>,
    /// Absent means recorded. Immutable.
    #[serde(default)]
    pub source: WalkSource,
    /// At most 80 code points. Absent means null.
    pub focus: Option<String>,
    /// At most 500 code points. Absent means null.
    pub note: Option<String>,
    /// At most 200.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub markers: Option<Vec<PrayerMarker>>,
    /// With `adjusted_ended_at`, selects a range of the recording, and requires `time_offsets_s`.
    /// Null means the recording's own start. Absent means unchanged.
    #[serde(
        default,
        deserialize_with = "deserialize_present",
        skip_serializing_if = "Option::is_none"
    )]
    pub adjusted_started_at: Option<Option<DateTime<Utc>>>,
    /// Null means the recording's own end. Absent means unchanged.
    #[serde(
        default,
        deserialize_with = "deserialize_present",
        skip_serializing_if = "Option::is_none"
    )]
    pub adjusted_ended_at: Option<Option<DateTime<Utc>>>,
    /// The edited fields: `focus`, `note`, `adjustment` (both adjusted times) and `markers/ID`.
    /// A marker that is named here and missing from `markers` is removed. When absent, every
    /// field is edited at `updated_at`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub field_updated_at: Option<FieldTimes>,
    /// The time of the last edit. Clamped to the server's clock.
    pub updated_at: DateTime<Utc>,
    /// Absent means unchanged, or false on the first upload. False applies even with a 409.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub shared: Option<bool>,
    /// With `shared: false`, a new id for this withdrawal. When absent, the server chooses one.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub withdrawal_id: Option<Uuid>,
    /// `shared: true` is ignored if the walk's `withdrawal_id` is not among these.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub known_withdrawal_ids: Option<Vec<Uuid>>,
    /// The groups that the walk counts for. Absent means unchanged, or none on the first upload.
    /// A removal applies even with a 409. A group that the user is not in is never added.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub group_ids: Option<Vec<Uuid>>,
    /// With `group_ids` that are empty or lack a stored one, a new id for this withdrawal.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub group_withdrawal_id: Option<Uuid>,
    /// No group is added if the walk's `group_withdrawal_id` is not among these.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub known_group_withdrawal_ids: Option<Vec<Uuid>>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Walk {
    pub id: Uuid,
    pub local_id: Uuid,
    pub source: WalkSource,
    pub time_zone: String,
    /// The date of the recording's start in `time_zone`.
    pub local_date: NaiveDate,
    /// The time of `started_at` in `time_zone`, as HH:mm.
    pub local_time: String,
    /// The times, distance, score and streets describe the adjusted range. `segments` is whole.
    #[schema(required)]
    pub adjusted_started_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub adjusted_ended_at: Option<DateTime<Utc>>,
    pub started_at: DateTime<Utc>,
    pub ended_at: DateTime<Utc>,
    pub moving_seconds: i32,
    pub distance_m: i32,
    #[schema(required)]
    pub focus: Option<String>,
    #[schema(required)]
    pub note: Option<String>,
    pub shared: bool,
    /// Identifies the latest request to stop sharing the walk.
    #[schema(required)]
    pub withdrawal_id: Option<Uuid>,
    /// Can name a group that the user has left, or that was deleted.
    #[serde(default)]
    pub group_ids: Vec<Uuid>,
    /// Identifies the latest request to stop counting the walk for a group.
    pub group_withdrawal_id: Option<Uuid>,
    pub points: i32,
    pub qualifying: bool,
    pub has_daily_bonus: bool,
    /// The towns that no public route covered until this walk was shared.
    pub newly_covered_towns: Vec<String>,
    /// The streets that the untrimmed route followed, in the order walked. No two are equal.
    pub street_names: Vec<String>,
    pub updated_at: DateTime<Utc>,
    pub field_updated_at: FieldTimes,
    /// Absent when the request has `include_track=false`.
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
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
            source: walk.source,
            time_zone: walk.time_zone,
            local_date: walk.local_date,
            local_time: local_start.format("%H:%M").to_string(),
            adjusted_started_at: walk.adjusted_started_at,
            adjusted_ended_at: walk.adjusted_ended_at,
            started_at: walk.started_at,
            ended_at: walk.ended_at,
            moving_seconds: walk.moving_seconds,
            distance_m: walk.distance_m,
            focus: walk.focus,
            note: walk.note,
            shared: walk.shared,
            withdrawal_id: walk.withdrawal_id,
            group_ids: walk.group_ids,
            group_withdrawal_id: walk.group_withdrawal_id,
            points: walk.points,
            qualifying: walk.qualifying,
            has_daily_bonus: walk.has_daily_bonus,
            newly_covered_towns: walk.newly_covered_towns,
            street_names: walk.street_names,
            updated_at: walk.updated_at,
            field_updated_at: walk.field_updated_at,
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
            time_offsets_s: segment.time_offsets_s.map(|offsets| offsets.0),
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
            answer: marker.answer,
        }
    }
}
