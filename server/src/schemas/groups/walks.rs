use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct WalkContributions {
    /// Those of the walk's groups that the caller is in, and whose dates include the walk's.
    pub groups: Vec<WalkContribution>,
}

#[derive(Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct WalkContribution {
    pub group_id: Uuid,
    pub name: String,
    pub street_count: i32,
    pub completed_street_count: i32,
    /// The length of the walk's sections that were pending when the group received it.
    pub added_length_m: i32,
    pub added_streets: Vec<AddedStreet>,
    /// Every pending street that touches one of the walk's privacy zones, walked or not.
    pub hidden_zone_streets: Vec<HiddenZoneStreet>,
}

#[derive(Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct AddedStreet {
    pub street_id: i32,
    pub name: String,
    pub added_length_m: i32,
    pub is_completed: bool,
}

#[derive(Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct HiddenZoneStreet {
    pub street_id: i32,
    pub name: String,
}
