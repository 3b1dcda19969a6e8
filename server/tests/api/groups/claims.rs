use axum::http::StatusCode;
use chrono::TimeDelta;
use turas_server::error::ErrorCode;
use turas_server::schemas::groups::StreetClaim;

use super::support::{TestGroup, create_town};
use crate::support::{START_TIME, assert_error};

#[tokio::test]
async fn a_repeated_claim_keeps_its_expiry() {
    let test = TestGroup::new().await;
    let path = test.claim_street(&test.member, "Main Street").await;
    test.app.advance_time(TimeDelta::days(1));

    let claim: StreetClaim = test.member.put(&path).await.json();

    assert_eq!(claim.expires_at, START_TIME + TimeDelta::days(7));
    assert_eq!(test.member.get_group(&test.group).await.own_claims, [claim]);
}

#[tokio::test]
async fn other_members_see_only_that_the_street_is_claimed() {
    let test = TestGroup::new().await;
    let mut expected_progress = test.organiser.get_progress(&test.group).await;
    expected_progress.claimed_streets.0 = "2".into();

    test.claim_street(&test.member, "Main Street").await;

    assert_eq!(
        test.organiser.get_progress(&test.group).await,
        expected_progress
    );
}

#[tokio::test]
async fn another_member_can_neither_release_nor_take_a_claim() {
    let test = TestGroup::new().await;
    let path = test.claim_street(&test.organiser, "Main Street").await;

    test.member.delete(&path).await;
    let response = test.member.put(&path).await;

    assert_error(&response, StatusCode::CONFLICT, ErrorCode::StreetClaimed);
}

#[tokio::test]
async fn a_released_street_can_be_claimed() {
    let test = TestGroup::new().await;
    let path = test.claim_street(&test.member, "Main Street").await;

    test.member.delete(&path).await;

    test.organiser.put(&path).await.assert_status_ok();
}

#[tokio::test]
async fn a_claim_expires_after_7_days() {
    let test = TestGroup::new().await;
    let path = test.claim_street(&test.member, "Main Street").await;

    test.app.advance_time(TimeDelta::days(7));

    test.organiser.put(&path).await.assert_status_ok();
}

#[tokio::test]
async fn a_claim_ends_when_anyone_completes_the_street() {
    let test = TestGroup::new().await;
    test.claim_street(&test.member, "Main Street").await;

    test.organiser.upload_walk(test.create_walk()).await;

    let progress = test.member.get_progress(&test.group).await;
    assert_eq!(progress.claimed_streets.0, "0");
    assert_eq!(progress.group.own_claims, []);
}

#[tokio::test]
async fn a_completed_street_cannot_be_claimed() {
    let test = TestGroup::new().await;
    test.mark_street(&test.organiser, "Mill Road").await;

    let response = test
        .member
        .put(&test.format_street_path("Mill Road", "claim").await)
        .await;

    assert_error(&response, StatusCode::CONFLICT, ErrorCode::StreetCompleted);
}

#[tokio::test]
async fn a_member_has_at_most_20_claims() {
    let test = TestGroup::new().await;
    let extract = (0..20).fold(create_town(), |extract, index| {
        extract.street(
            &format!("Close {index}"),
            &[(index * 20, 200), (index * 20, 250)],
        )
    });
    test.app.import_streets(extract).await;
    for index in 0..20 {
        test.claim_street(&test.member, &format!("Close {index}"))
            .await;
    }

    let response = test
        .member
        .put(&test.format_street_path("Mill Road", "claim").await)
        .await;

    assert_error(
        &response,
        StatusCode::UNPROCESSABLE_ENTITY,
        ErrorCode::TooManyClaims,
    );
}
