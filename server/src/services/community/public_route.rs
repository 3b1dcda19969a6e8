//! Tells the owner of a walk which part of it other users see.

use anyhow::anyhow;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, SelectExt};
use uuid::Uuid;

use crate::clients::database::begin_snapshot;
use crate::domain::community::calendar::{PUBLIC_DAYS, get_window_start};
use crate::entities::community::{route, route_shape};
use crate::entities::outbox_job::{self, JobKind};
use crate::entities::walk;
use crate::error::{ApiError, ApiResult};
use crate::schemas::community::{PublicRoute, PublicRouteStatus};
use crate::services::outbox::select_jobs;
use crate::services::users::get_user;
use crate::state::AppState;

pub async fn get_public_route(
    state: &AppState,
    user_id: Uuid,
    local_id: Uuid,
) -> ApiResult<PublicRoute> {
    let snapshot = begin_snapshot(&state.database).await?;
    let user = get_user(&snapshot, user_id).await?;
    let walk = walk::Entity::find()
        .filter(walk::Column::UserId.eq(user_id))
        .filter(walk::Column::LocalId.eq(local_id))
        .one(&snapshot)
        .await?
        .ok_or(ApiError::NotFound)?;
    let route = route::Entity::find()
        .filter(route::Column::WalkId.eq(walk.id))
        .one(&snapshot)
        .await?;
    let shape = match &route {
        Some(route) => {
            route_shape::Entity::find_by_id(route.id)
                .one(&snapshot)
                .await?
        }
        None => None,
    };
    let republication =
        select_jobs(JobKind::RepublishRoutes).filter(outbox_job::Column::UserId.eq(user_id));

    let status = if !user.is_public() {
        PublicRouteStatus::Private
    } else if !walk.shared {
        PublicRouteStatus::NotShared
    } else if route.is_some_and(|route| route.moderated) {
        PublicRouteStatus::Moderated
    } else if walk.local_date < get_window_start(state.now(), PUBLIC_DAYS) {
        PublicRouteStatus::Expired
    } else if let Some(shape) = shape {
        return Ok(PublicRoute {
            status: PublicRouteStatus::Visible,
            polylines: shape.polylines,
        });
    } else if republication.exists(&snapshot).await? {
        return Err(ApiError::Unavailable(anyhow!(
            "the user's routes await republication"
        )));
    } else if user.trim_ends && walk.distance_m > 0 {
        PublicRouteStatus::FullyTrimmed
    } else {
        PublicRouteStatus::NoRoute
    };
    Ok(PublicRoute {
        status,
        polylines: Vec::new(),
    })
}
