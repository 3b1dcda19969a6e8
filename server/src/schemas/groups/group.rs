use chrono::NaiveDate;
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::streets::{Bitset, StreetClaim};
use crate::schemas::deserialize_present;

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Group {
    pub id: Uuid,
    pub name: String,
    pub boundary_polyline: String,
    pub starts_on: NaiveDate,
    /// Inclusive.
    #[schema(required)]
    pub ends_on: Option<NaiveDate>,
    /// Determines the group's current date.
    pub time_zone: String,
    /// 8 characters, without a separator.
    pub join_code: String,
    pub invitation_url: String,
    pub member_count: i32,
    /// The 10 organisers who joined first.
    pub organiser_names: Vec<String>,
    pub is_organiser: bool,
    /// False once a second member has joined.
    pub can_narrow_dates: bool,
    #[schema(required)]
    pub public_page: Option<PublicPage>,
    /// Excluded streets are in neither the counts nor the lengths.
    pub street_count: i32,
    pub completed_street_count: i32,
    pub length_m: i32,
    pub completed_length_m: i32,
    /// The `version` of the current geometry.
    pub geometry_version: String,
    /// The caller's claims on pending streets, by ascending `expires_at`.
    pub own_claims: Vec<StreetClaim>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct Groups {
    /// Those that have not ended come first, and then the most recently joined.
    pub groups: Vec<Group>,
}

/// Each bitset indexes the geometry whose version is `group.geometry_version`.
#[derive(Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct GroupProgress {
    pub group: Group,
    /// A street is completed if and only if all of its sections are.
    pub completed_sections: Bitset,
    /// Pending streets that any member has claimed.
    pub claimed_streets: Bitset,
    pub excluded_streets: Bitset,
    /// Streets with a manual completion that the caller may delete.
    pub marked_streets: Bitset,
    pub own_marked_streets: Bitset,
}

#[derive(Deserialize, ToSchema)]
pub struct GroupCreation {
    /// A repeated request with the same `id` returns the same group.
    #[schema(nullable = false)]
    pub id: Option<Uuid>,
    /// 2 to 60 code points.
    pub name: String,
    /// 3 to 100 corners. The first may be repeated at the end.
    pub boundary_polyline: String,
    pub starts_on: NaiveDate,
    pub ends_on: Option<NaiveDate>,
    /// Absent means Europe/Dublin.
    #[schema(value_type = Option<String>, nullable = false)]
    pub time_zone: Option<Tz>,
    #[serde(default)]
    pub include_past_walks: bool,
}

/// An absent field is unchanged.
#[derive(Deserialize, ToSchema)]
pub struct GroupUpdate {
    #[schema(nullable = false)]
    pub name: Option<String>,
    #[schema(nullable = false)]
    pub boundary_polyline: Option<String>,
    #[schema(nullable = false)]
    pub starts_on: Option<NaiveDate>,
    /// Null means no end.
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<NaiveDate>)]
    pub ends_on: Option<Option<NaiveDate>>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct PublicPage {
    pub url: String,
    pub show_join_code: bool,
}

#[derive(Default, Deserialize, ToSchema)]
pub struct PublicPageSettings {
    #[serde(default)]
    pub show_join_code: bool,
}
