use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::domain::groups::GroupError;
use crate::error::{ApiResult, ErrorBody};
use crate::extractors::{AuthenticatedUser, Json, OptionalJson, Path, Query};
use crate::schemas::groups::{ManualCompletion, ManualCompletions, StreetClaim};
use crate::services::groups::access::MemberKey;
use crate::services::groups::{claims, exclusions, manual_completions};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(claim_street, release_street))
        .routes(routes!(create_manual_completion, delete_manual_completion))
        .routes(routes!(create_manual_completions))
        .routes(routes!(exclude_street, include_street))
}

/// Claim a pending street for 7 days
#[utoipa::path(
    put, path = "/groups/{id}/streets/{street_id}/claim", tag = "groups",
    params(("id" = Uuid, Path), ("street_id" = i32, Path)),
    responses(
        (status = OK, body = StreetClaim),
        (status = NOT_FOUND, body = ErrorBody, description = "not_found or street_not_found"),
        (status = CONFLICT, body = ErrorBody, description = "street_claimed or street_completed"),
        (status = UNPROCESSABLE_ENTITY, body = ErrorBody, description = "too_many_claims"),
    ),
)]
async fn claim_street(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path((id, street_id)): Path<(Uuid, i32)>,
) -> ApiResult<Json<StreetClaim>> {
    let key = MemberKey::new(user.user_id, id);
    claims::claim_street(&state, key, street_id).await.map(Json)
}

/// Delete the caller's claim on a street
#[utoipa::path(
    delete, path = "/groups/{id}/streets/{street_id}/claim", tag = "groups",
    params(("id" = Uuid, Path), ("street_id" = i32, Path)),
    responses((status = NO_CONTENT)),
)]
async fn release_street(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path((id, street_id)): Path<(Uuid, i32)>,
) -> ApiResult<StatusCode> {
    let key = MemberKey::new(user.user_id, id);
    claims::release_street(&state, key, street_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Complete a street without a walk
#[utoipa::path(
    put, path = "/groups/{id}/streets/{street_id}/manual-completion", tag = "groups",
    params(("id" = Uuid, Path), ("street_id" = i32, Path)),
    request_body = Option<ManualCompletion>,
    responses(
        (status = NO_CONTENT),
        (status = NOT_FOUND, body = ErrorBody, description = "not_found or street_not_found"),
    ),
)]
async fn create_manual_completion(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path((id, street_id)): Path<(Uuid, i32)>,
    OptionalJson(request): OptionalJson<ManualCompletion>,
) -> ApiResult<StatusCode> {
    let key = MemberKey::new(user.user_id, id);
    let request = ManualCompletions {
        street_ids: vec![street_id],
        completed_on: request.completed_on,
    };
    if manual_completions::create_manual_completions(&state, key, request).await? == 0 {
        return Err(GroupError::StreetNotFound.into());
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Complete several streets in one step
#[utoipa::path(
    post, path = "/groups/{id}/manual-completions", tag = "groups",
    params(("id" = Uuid, Path)),
    request_body = ManualCompletions,
    responses((status = NO_CONTENT)),
)]
async fn create_manual_completions(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(request): Json<ManualCompletions>,
) -> ApiResult<StatusCode> {
    let key = MemberKey::new(user.user_id, id);
    manual_completions::create_manual_completions(&state, key, request).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct DeletionQuery {
    /// Without this, an organiser deletes every member's completion of the street.
    #[serde(default)]
    own_only: bool,
}

/// Delete a street's manual completion
#[utoipa::path(
    delete, path = "/groups/{id}/streets/{street_id}/manual-completion", tag = "groups",
    params(("id" = Uuid, Path), ("street_id" = i32, Path), DeletionQuery),
    responses(
        (status = NO_CONTENT),
        (status = FORBIDDEN, body = ErrorBody, description = "Only other members completed it"),
    ),
)]
async fn delete_manual_completion(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path((id, street_id)): Path<(Uuid, i32)>,
    Query(query): Query<DeletionQuery>,
) -> ApiResult<StatusCode> {
    let key = MemberKey::new(user.user_id, id);
    manual_completions::delete_manual_completions(&state, key, street_id, query.own_only).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Exclude a street from a group
#[utoipa::path(
    put, path = "/groups/{id}/streets/{street_id}/exclusion", tag = "groups",
    params(("id" = Uuid, Path), ("street_id" = i32, Path)),
    responses(
        (status = NO_CONTENT),
        (status = FORBIDDEN, body = ErrorBody, description = "organiser_required"),
        (status = NOT_FOUND, body = ErrorBody, description = "not_found or street_not_found"),
    ),
)]
async fn exclude_street(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path((id, street_id)): Path<(Uuid, i32)>,
) -> ApiResult<StatusCode> {
    let key = MemberKey::new(user.user_id, id);
    exclusions::exclude_street(&state, key, street_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Include an excluded street again
#[utoipa::path(
    delete, path = "/groups/{id}/streets/{street_id}/exclusion", tag = "groups",
    params(("id" = Uuid, Path), ("street_id" = i32, Path)),
    responses(
        (status = NO_CONTENT),
        (status = FORBIDDEN, body = ErrorBody, description = "organiser_required"),
    ),
)]
async fn include_street(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path((id, street_id)): Path<(Uuid, i32)>,
) -> ApiResult<StatusCode> {
    let key = MemberKey::new(user.user_id, id);
    exclusions::include_street(&state, key, street_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
