"""Exports the three trained networks as one ONNX model with two stages."""

from io import BytesIO
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import TensorProto, compose, helper, numpy_helper
from torch import Tensor, nn
from torch.nn import functional

from app.vision.framing import CLOSE_UP_SIZE, SCENE_SIZE
from app.vision.model import OUTPUT_NAMES, PRIOR_MASK_SIZE
from training.network import GarmentNetwork, normalize_images
from training.refiner import EdgeRefiner

OPSET_VERSION = 17
INPUT_NAMES = ("image", "prior_mask")
PRIOR_MASK_WEIGHT = 0.35


class SceneStage(nn.Module):
    def __init__(self, network: GarmentNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, image: Tensor) -> tuple[Tensor, ...]:
        mask_logits, type_logits, color_logits, _ = self.network(normalize_images(image[None]))
        return mask_logits[0, 0], type_logits[0], color_logits[0]


class CloseUpStage(nn.Module):
    """Averages its own coarse mask with the scene stage's, then refines the outline."""

    def __init__(self, network: GarmentNetwork, refiner: EdgeRefiner) -> None:
        super().__init__()
        self.network = network
        self.refiner = refiner

    def forward(self, image: Tensor, prior_mask: Tensor) -> tuple[Tensor, ...]:
        images = normalize_images(image[None])
        mask_logits, type_logits, color_logits, _ = self.network(functional.avg_pool2d(images, 2))
        coarse_mask = torch.lerp(mask_logits.sigmoid(), prior_mask[None, None], PRIOR_MASK_WEIGHT)
        coarse_mask = functional.interpolate(coarse_mask, size=CLOSE_UP_SIZE, mode="bilinear")
        return self.refiner(images, coarse_mask)[0, 0], type_logits[0], color_logits[0]


def store_weights_as_float16(graph: onnx.GraphProto) -> None:
    """Halve the file size. ONNX Runtime folds the casts back to float32 when it loads the model."""
    for weight in graph.initializer:
        if weight.data_type == TensorProto.FLOAT and len(weight.dims) > 1:
            name, stored_name = weight.name, f"{weight.name}_float16"
            values = numpy_helper.to_array(weight).astype(np.float16)
            weight.CopyFrom(numpy_helper.from_array(values, stored_name))
            cast = helper.make_node("Cast", [stored_name], [name], to=TensorProto.FLOAT)
            graph.node.insert(0, cast)


def trace_branch(stage: nn.Module, inputs: tuple[Tensor, ...], prefix: str) -> onnx.GraphProto:
    """Trace `stage` as a branch of an `If` node, which reads its inputs from the outer graph."""
    buffer = BytesIO()
    torch.onnx.export(
        stage.eval(),
        inputs,
        buffer,
        input_names=INPUT_NAMES[: len(inputs)],
        opset_version=OPSET_VERSION,
        dynamo=False,
    )
    graph = onnx.load_from_string(buffer.getvalue()).graph
    store_weights_as_float16(graph)
    graph = compose.add_prefix_graph(graph, prefix, rename_inputs=False)
    del graph.input[:]
    return graph


def export_model(
    scene_network: GarmentNetwork,
    close_up_network: GarmentNetwork,
    refiner: EdgeRefiner,
    model_path: Path,
) -> None:
    scene_inputs = (torch.zeros(SCENE_SIZE, SCENE_SIZE, 3, dtype=torch.uint8),)
    close_up_inputs = (
        torch.zeros(CLOSE_UP_SIZE, CLOSE_UP_SIZE, 3, dtype=torch.uint8),
        torch.zeros(PRIOR_MASK_SIZE, PRIOR_MASK_SIZE),
    )
    close_up_stage = CloseUpStage(close_up_network, refiner)
    stage_selector = helper.make_node(
        "If",
        ["is_close_up"],
        OUTPUT_NAMES,
        then_branch=trace_branch(close_up_stage, close_up_inputs, "close_up/"),
        else_branch=trace_branch(SceneStage(scene_network), scene_inputs, "scene/"),
    )
    declare_tensor = helper.make_tensor_value_info
    graph = helper.make_graph(
        [stage_selector],
        "garment_model",
        inputs=[
            declare_tensor("is_close_up", TensorProto.BOOL, []),
            declare_tensor("image", TensorProto.UINT8, ["size", "size", 3]),
            declare_tensor("prior_mask", TensorProto.FLOAT, [PRIOR_MASK_SIZE, PRIOR_MASK_SIZE]),
        ],
        outputs=[
            declare_tensor("mask_logits", TensorProto.FLOAT, ["mask_size", "mask_size"]),
            declare_tensor("type_logits", TensorProto.FLOAT, ["type_count"]),
            declare_tensor("color_logits", TensorProto.FLOAT, ["color_count"]),
        ],
    )
    opsets = [helper.make_opsetid("", OPSET_VERSION)]
    onnx.save(helper.make_model_gen_version(graph, opset_imports=opsets), model_path)
