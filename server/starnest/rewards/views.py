from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from starnest.core.validation import find_created_row, get_client_id, validate_input
from starnest.rewards.serializers import (
    GoalSerializer,
    RewardCreateSerializer,
    RewardInputSerializer,
    RewardSerializer,
)
from starnest.rewards.services import create_reward, delete_reward, set_goal, update_reward
from starnest.subscriptions.base_views import SubscribedParentView


class RewardListView(SubscribedParentView):
    @extend_schema(request=RewardCreateSerializer, responses={201: RewardSerializer})
    def post(self, request: Request) -> Response:
        rewards = self.household.rewards.all()
        reward = find_created_row(rewards, get_client_id(request.data)) or create_reward(
            household=self.household, **validate_input(RewardCreateSerializer, request.data)
        )
        return Response(RewardSerializer(reward).data, status=201)


class RewardView(SubscribedParentView):
    @extend_schema(request=RewardInputSerializer, responses=RewardSerializer)
    def patch(self, request: Request, id: UUID) -> Response:
        data = validate_input(RewardInputSerializer, request.data, partial=True)
        reward = update_reward(household=self.household, reward_id=id, **data)
        return Response(RewardSerializer(reward).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_reward(household=self.household, reward_id=id)
        return Response(status=204)


class GoalView(SubscribedParentView):
    @extend_schema(request=GoalSerializer, responses=GoalSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        data = validate_input(GoalSerializer, request.data)
        set_goal(household=self.household, member_id=id, **data)
        return Response(GoalSerializer(data).data)
