use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::streets::{Bitset, GroupGeometry};

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct GroupInvitation {
    pub name: String,
    pub starts_on: NaiveDate,
    #[schema(required)]
    pub ends_on: Option<NaiveDate>,
    pub boundary_polyline: String,
    pub member_count: i32,
    pub street_count: i32,
    pub completed_street_count: i32,
    /// Null unless the caller is a member.
    #[schema(required)]
    pub joined_group_id: Option<Uuid>,
    /// The number of the caller's walks that `include_past_walks` would add.
    pub past_walk_count: i32,
    pub geometry: GroupGeometry,
    pub completed_sections: Bitset,
    pub excluded_streets: Bitset,
}

#[derive(Deserialize, ToSchema)]
pub struct JoinRequest {
    /// Case, spaces and hyphens are ignored.
    pub join_code: String,
    /// Adds the group to the recorded walks in its area and dates that were never switched off.
    #[serde(default)]
    pub include_past_walks: bool,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct GroupMembers {
    /// Organisers first, and then by name.
    pub members: Vec<GroupMember>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema, sea_orm::FromQueryResult)]
pub struct GroupMember {
    pub member_id: Uuid,
    pub display_name: String,
    pub is_organiser: bool,
    pub is_current_user: bool,
}

#[derive(Deserialize, ToSchema)]
pub struct GroupMemberUpdate {
    pub is_organiser: bool,
}
