use street_fixtures::ExtractBuilder;

use super::support::{TestGroup, create_side_streets, create_town};
use crate::streets::support::create_walk_along;

/// The eastern half of Main Street is renamed.
fn create_split_town() -> ExtractBuilder {
    create_side_streets()
        .street("Main Street", &[(0, 0), (450, 0)])
        .street("Bridge Street", &[(450, 0), (900, 0)])
}

/// Main Street has 20 sections of 45 m.
fn create_resectioned_town() -> ExtractBuilder {
    (0..20).fold(create_side_streets(), |extract, index| {
        extract.street("Main Street", &[(index * 45, 0), (index * 45 + 45, 0)])
    })
}

#[tokio::test]
async fn a_walked_street_stays_completed_before_and_after_its_walk_is_matched_again() {
    let test = TestGroup::new().await;
    test.member.upload_walk(test.create_walk()).await;

    test.app.import_streets(create_resectioned_town()).await;

    assert_eq!(test.get_completed_length_m().await, 900);
    test.app.run_due_jobs().await;
    assert_eq!(test.get_completed_length_m().await, 900);
}

#[tokio::test]
async fn an_earlier_walk_completes_a_newly_imported_street() {
    let test = TestGroup::new().await;
    let walk = create_walk_along(&[(-400, 300), (1_300, 300)]);
    test.member
        .upload_walk(walk.group_ids(&[test.group.id]))
        .await;

    test.app
        .import_streets(create_town().street("New Road", &[(0, 300), (180, 300)]))
        .await;
    test.app.run_due_jobs().await;

    assert_eq!(test.get_street("New Road").await.completed_length_m, 180);
}

#[tokio::test]
async fn a_mark_covers_both_parts_of_a_split_street() {
    let test = TestGroup::new().await;
    test.mark_street(&test.member, "Main Street").await;

    test.app.import_streets(create_split_town()).await;

    assert_eq!(test.get_completed_length_m().await, 900);
}

#[tokio::test]
async fn a_claim_covers_both_parts_of_a_split_street() {
    let test = TestGroup::new().await;
    test.claim_street(&test.member, "Main Street").await;

    test.app.import_streets(create_split_town()).await;

    assert_eq!(test.member.get_group(&test.group).await.own_claims.len(), 2);
}

#[tokio::test]
async fn an_exclusion_covers_both_parts_of_a_split_street() {
    let test = TestGroup::new().await;
    test.exclude_street("Main Street").await;

    test.app.import_streets(create_split_town()).await;

    assert_eq!(test.member.get_group(&test.group).await.street_count, 2);
}

#[tokio::test]
async fn a_marked_street_stays_completed_as_part_of_another() {
    let test = TestGroup::new().await;
    test.app.import_streets(create_split_town()).await;
    test.mark_street(&test.member, "Bridge Street").await;

    test.app.import_streets(create_town()).await;

    assert_eq!(test.get_street("Main Street").await.completed_length_m, 450);
}

#[tokio::test]
async fn everything_returns_after_the_wrong_extract_is_replaced() {
    let test = TestGroup::new().await;
    test.member.upload_walk(test.create_walk()).await;
    test.mark_street(&test.member, "Mill Road").await;
    test.claim_street(&test.member, "Chapel Lane").await;
    let expected_progress = test.member.get_progress(&test.group).await;
    let wrong_extract = ExtractBuilder::new().street("Far Road", &[(9_000, 0), (9_500, 0)]);
    test.app.import_streets(wrong_extract).await;
    test.app.run_due_jobs().await;
    assert_eq!(test.member.get_group(&test.group).await.street_count, 0);

    test.app.import_streets(create_town()).await;
    test.app.run_due_jobs().await;

    assert_eq!(
        test.member.get_progress(&test.group).await,
        expected_progress
    );
}
