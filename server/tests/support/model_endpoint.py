"""Helpers for a local server that speaks the chat completions protocol."""

import json

COMPLETIONS_PATH = "/v1/chat/completions"


def build_model_settings(settings, httpserver, **overrides):
    return settings.model_copy(update={"llm_base_url": httpserver.url_for("/v1"), "llm_model": "text"} | overrides)


def build_completion(content, finish_reason="stop", refusal=None):
    message = {"role": "assistant", "content": content, "refusal": refusal}
    return {"object": "chat.completion", "choices": [{"index": 0, "message": message, "finish_reason": finish_reason}]}


def serve_output(httpserver, output):
    httpserver.expect_request(COMPLETIONS_PATH).respond_with_json(build_completion(json.dumps(output)))


def get_request_body(httpserver):
    request, _response = httpserver.log[-1]
    return request.get_json()


def get_request_data(httpserver):
    content = get_request_body(httpserver)["messages"][-1]["content"]
    return json.loads(content.removeprefix("<data>").partition("</data>")[0])
