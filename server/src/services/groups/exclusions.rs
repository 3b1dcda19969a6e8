//! An excluded street is in neither the group's totals nor its list.

use sea_orm::{EntityTrait, Set};

use super::access::{MemberKey, run_organiser_transaction};
use super::areas::load_area;
use crate::domain::groups::GroupError;
use crate::entities::groups::exclusion::{ActiveModel, Entity};
use crate::error::ApiResult;
use crate::state::AppState;

pub async fn exclude_street(state: &AppState, key: MemberKey, street_id: i32) -> ApiResult<()> {
    run_organiser_transaction(state, key, async |transaction, group| {
        let area = load_area(state, transaction, &group.boundary_polyline).await?;
        if !area.streets.iter().any(|street| street.id == street_id) {
            return Err(GroupError::StreetNotFound.into());
        }
        let exclusion = ActiveModel {
            group_id: Set(group.id),
            street_id: Set(street_id),
        };
        Entity::insert(exclusion)
            .on_conflict_do_nothing()
            .exec_without_returning(transaction)
            .await?;
        Ok(())
    })
    .await
}

pub async fn include_street(state: &AppState, key: MemberKey, street_id: i32) -> ApiResult<()> {
    run_organiser_transaction(state, key, async |transaction, group| {
        Entity::delete_by_id((group.id, street_id))
            .exec(transaction)
            .await?;
        Ok(())
    })
    .await
}
