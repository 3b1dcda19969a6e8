use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const BITS_PER_DIGIT: usize = 4;

/// Hexadecimal digits. Bit `i` has the value `2 ^ (i % 4)` in the digit at index `i / 4`.
#[derive(Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Bitset(pub String);

impl FromIterator<bool> for Bitset {
    fn from_iter<I: IntoIterator<Item = bool>>(bits: I) -> Self {
        let bits = Vec::from_iter(bits);
        let digits = bits.chunks(BITS_PER_DIGIT).filter_map(|chunk| {
            let value = chunk.iter().rfold(0, |sum, &bit| 2 * sum + u32::from(bit));
            char::from_digit(value, 16)
        });
        Self(digits.collect())
    }
}

/// Changes only with the area or an import of streets.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct GroupGeometry {
    pub version: String,
    /// Ordered by name. Includes the excluded streets.
    pub streets: Vec<StreetGeometry>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct StreetGeometry {
    pub street_id: i32,
    /// Unique within the group.
    pub name: String,
    /// The points of each section in turn. Sections that meet have equal end points.
    pub polyline: String,
    /// For each section, its number of points in `polyline`.
    pub point_counts: Vec<i32>,
    /// For each section, its length.
    pub lengths_m: Vec<i32>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct GroupStreets {
    /// Ordered by name, without the excluded streets.
    pub streets: Vec<GroupStreet>,
}

#[derive(Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct GroupStreet {
    pub street_id: i32,
    pub name: String,
    /// Within the group's area.
    pub length_m: i32,
    /// Equals `length_m` if and only if the street is completed.
    pub completed_length_m: i32,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct StreetClaim {
    pub street_id: i32,
    pub name: String,
    pub expires_at: DateTime<Utc>,
}

#[derive(Default, Deserialize, ToSchema)]
pub struct ManualCompletion {
    /// The default and the maximum are the group's current date.
    #[schema(nullable = false)]
    pub completed_on: Option<NaiveDate>,
}

#[derive(Deserialize, ToSchema)]
pub struct ManualCompletions {
    /// At most 1,000. A street that is not in the group's area is ignored.
    pub street_ids: Vec<i32>,
    /// The default and the maximum are the group's current date.
    #[schema(nullable = false)]
    pub completed_on: Option<NaiveDate>,
}

#[derive(Deserialize, ToSchema)]
pub struct AreaPreviewRequest {
    pub boundary_polyline: String,
    #[serde(default)]
    pub include_geometry: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AreaStatus {
    Valid,
    Empty,
    TooLarge,
    NotImported,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct AreaPreview {
    /// Unless it is `valid`, the other fields are 0 or null.
    pub status: AreaStatus,
    pub street_count: i32,
    pub length_m: i32,
    /// Null without `include_geometry`.
    #[schema(required)]
    pub geometry: Option<GroupGeometry>,
}
